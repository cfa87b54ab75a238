<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg. Its 78 units fill the 72 dp that a launcher's mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="117"
    android:viewportHeight="117">
    <group android:translateX="34.5" android:translateY="34.5">
        <path
            android:pathData="M7,6 h34 c-1,5 -5,7 -9,7 H16 c-4,0 -8,-2 -9,-7 z M24,13 v5 M16,18 h16 a7,7 0 0 1 7,7 v11 a7,7 0 0 1 -7,7 H16 a7,7 0 0 1 -7,-7 V25 a7,7 0 0 1 7,-7 z M17,33 a7,7 0 0 1 14,0 M24,34 l3,-5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
