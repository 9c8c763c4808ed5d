<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0C101B</color>
    <color name="primary">#AFC2FF</color>
</resources>
