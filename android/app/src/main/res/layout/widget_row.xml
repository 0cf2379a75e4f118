<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <ImageView
        android:id="@+id/widget_category_dot"
        android:layout_width="8dp"
        android:layout_height="8dp"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_category_dot" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="8dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Title" />

        <TextView
            android:id="@+id/widget_company"
            style="@style/WidgetText"
            android:textSize="11sp" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_date"
        style="@style/WidgetText"
        android:layout_marginStart="8dp"
        android:layout_marginEnd="8dp" />

    <TextView
        android:id="@+id/widget_pill_overdue"
        style="@style/WidgetText.Pill"
        android:background="@drawable/widget_pill_overdue"
        android:textColor="@color/theme_danger" />

    <TextView
        android:id="@+id/widget_pill_soon"
        style="@style/WidgetText.Pill"
        android:background="@drawable/widget_pill_soon"
        android:textColor="@color/theme_warning" />

    <TextView
        android:id="@+id/widget_pill_plain"
        style="@style/WidgetText.Pill" />
</LinearLayout>
