<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The splash screen takes its color from windowBackground on every Android version. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <!-- Text fields draw their own container, so they need no underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/primary</item>
    </style>
</resources>
