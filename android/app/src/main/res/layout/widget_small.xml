<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_header"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding">

    <TextView
        android:id="@+id/widget_company"
        style="@style/WidgetText"
        android:textColor="@color/theme_on_header_secondary" />

    <!-- From Android 8 the figure is as large as fits, up to 40sp; before, it is 28sp. -->
    <TextView
        android:id="@+id/widget_countdown"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="40sp"
        android:autoSizeMinTextSize="14sp"
        android:autoSizeTextType="uniform"
        android:gravity="center_vertical"
        android:includeFontPadding="false"
        android:maxLines="1"
        android:textSize="28sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText.Title"
        android:maxLines="2"
        android:textColor="@color/theme_on_header" />

    <TextView
        android:id="@+id/widget_date"
        style="@style/WidgetText"
        android:layout_marginTop="2dp"
        android:textColor="@color/theme_on_header_secondary" />
</LinearLayout>
