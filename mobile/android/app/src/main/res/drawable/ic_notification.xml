<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg in one colour: the status bar draws only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-11.5">
        <path android:pathData="M48,17L23,37v34a7,7 0 0 0 7,7h36a7,7 0 0 0 7,-7V37z"
            android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineJoin="round" />
        <path android:pathData="M36,61h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#FFFFFF" />
        <path android:pathData="M36,50h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#FFFFFF" />
        <path android:pathData="M36,39h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#FFFFFF" android:fillAlpha="0.45" />
    </group>
</vector>
