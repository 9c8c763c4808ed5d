<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#2149D1"
        android:pathData="M41,32h14a7,7 0,0 1,7 7v30a7,7 0,0 1,-7 7h-14a7,7 0,0 1,-7 -7v-30a7,7 0,0 1,7 -7z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
    <path
        android:pathData="M45,69.5h6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFC640"
        android:pathData="M65.5,43h1.5a3,3 0,0 1,3 3v12a3,3 0,0 1,-3 3h-1.5z" />
    <path
        android:pathData="M74.5,43.5l3.5,-3M76,52h4.5M74.5,60.5l3.5,3"
        android:strokeColor="#FFC640"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
</vector>
