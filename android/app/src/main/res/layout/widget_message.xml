<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_header"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding">

    <TextView
        android:id="@+id/widget_heading"
        style="@style/WidgetText"
        android:text="@string/app_name"
        android:textColor="@color/theme_on_header_secondary" />

    <ImageView
        android:id="@+id/widget_icon"
        android:layout_width="32dp"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_ic_open_app" />

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetText.Title"
        android:maxLines="4"
        android:text="@string/widget_open_app"
        android:textColor="@color/theme_on_header" />
</LinearLayout>
