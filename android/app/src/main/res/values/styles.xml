<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/theme_background</item>
        <!-- Colours the text cursor and the time picker. -->
        <item name="colorAccent">@color/theme_primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/ic_launcher_background</item>
        <item name="android:navigationBarColor">@color/ic_launcher_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/theme_text_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:textColor">@color/theme_text</item>
        <item name="android:textSize">14sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Pill">
        <item name="android:gravity">center</item>
        <item name="android:minWidth">60dp</item>
        <item name="android:paddingBottom">3dp</item>
        <item name="android:paddingEnd">8dp</item>
        <item name="android:paddingStart">8dp</item>
        <item name="android:paddingTop">3dp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
