<?xml version="1.0" encoding="utf-8"?>
<!-- The languages of Android's per-app setting. A generated list would include those of the libraries. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="pt-BR" />
    <locale android:name="de" />
    <locale android:name="fr" />
    <locale android:name="ru" />
    <locale android:name="id" />
    <locale android:name="zh-Hans" />
    <locale android:name="ja" />
</locale-config>
