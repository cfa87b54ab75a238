<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page_background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <corners android:radius="26dp" />
            <gradient android:angle="315" android:startColor="#0070F5" android:endColor="#0055FF" />
        </shape>
    </item>
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
