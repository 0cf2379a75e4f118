<?xml version="1.0" encoding="utf-8"?>
<!-- A level is the ordinal of a WidgetCategory. -->
<level-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:maxLevel="0">
        <shape android:shape="oval">
            <solid android:color="@color/theme_corporate" />
        </shape>
    </item>
    <item android:maxLevel="1">
        <shape android:shape="oval">
            <solid android:color="@color/theme_consumption" />
        </shape>
    </item>
    <item android:maxLevel="2">
        <shape android:shape="oval">
            <solid android:color="@color/theme_withholding" />
        </shape>
    </item>
    <item android:maxLevel="3">
        <shape android:shape="oval">
            <solid android:color="@color/theme_resident" />
        </shape>
    </item>
    <item android:maxLevel="4">
        <shape android:shape="oval">
            <solid android:color="@color/theme_social" />
        </shape>
    </item>
    <item android:maxLevel="5">
        <shape android:shape="oval">
            <solid android:color="@color/theme_labour" />
        </shape>
    </item>
    <item android:maxLevel="6">
        <shape android:shape="oval">
            <solid android:color="@color/theme_annual" />
        </shape>
    </item>
</level-list>
