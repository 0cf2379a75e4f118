<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,21V3h14v18z M9,7h1 M14,7h1 M9,11h1 M14,11h1 M10,21v-5h4v5"
        android:strokeWidth="2"
        android:strokeColor="@color/theme_accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
