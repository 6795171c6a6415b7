<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of draw-icons.sh. Android draws a status bar icon from its opacity alone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="768" android:viewportHeight="768">
  <group android:translateX="-128" android:translateY="-128">
    <path android:pathData="M456,412 L456,612 L626,512 Z"
      android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="56" android:strokeLineJoin="round" />
    <path android:pathData="M222,802 L336,688 M196,688 H336 V828 M802,222 L688,336 M688,196 V336 H828"
      android:strokeColor="#FFFFFF" android:strokeWidth="56" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
