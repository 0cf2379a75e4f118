<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background_surface"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_heading"
            style="@style/WidgetText"
            android:textColor="@color/theme_primary"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_shared_company"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_marginStart="12dp"
            android:layout_weight="1"
            android:gravity="end" />
    </LinearLayout>

    <!-- weightSum gives a row a third of the height, also when there are fewer than three. -->
    <LinearLayout
        android:id="@+id/widget_rows"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:divider="@drawable/widget_divider"
        android:orientation="vertical"
        android:showDividers="middle"
        android:weightSum="3" />
</LinearLayout>
