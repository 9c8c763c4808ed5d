<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- These repeat values of the JavaScript theme, which is not loaded when Android draws the splash screen. -->
    <color name="background">#EEF1F8</color>
    <color name="primary">#2149D1</color>
    <color name="launcher_background">#121D42</color>
</resources>
