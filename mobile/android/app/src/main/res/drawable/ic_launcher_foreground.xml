<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M48,17L23,37v34a7,7 0 0 0 7,7h36a7,7 0 0 0 7,-7V37z"
            android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineJoin="round" />
        <path android:pathData="M36,61h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#86DF20" />
        <path android:pathData="M36,50h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#86DF20" />
        <path android:pathData="M36,39h24a3,3 0 0 1 3,3v2a3,3 0 0 1 -3,3h-24a3,3 0 0 1 -3,-3v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#86DF20" android:fillAlpha="0.45" />
    </group>
</vector>
