<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of docs/icon.svg, scaled to stay inside every launcher's mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#B9B3A5" android:pathData="M23.5,46h61a1.4,1.4 0 0,1 0,2.8h-61a1.4,1.4 0 0,1 0,-2.8z" />
        <path android:fillColor="#FFD600" android:pathData="M29.3,38.5a3.1,3.1 0 1,1 6.2,0a3.1,3.1 0 1,1 -6.2,0zM30.3,42.6h4.2a2,2 0 0,1 2,2v7.4l-2.5,3.6v5.6l1.3,3v1.6h-5.8v-1.6l1.3,-3v-5.6l-2.5,-3.6v-7.4a2,2 0 0,1 2,-2z" />
        <path android:fillColor="#FFD600" android:pathData="M40.1,38.5a3.1,3.1 0 1,1 6.2,0a3.1,3.1 0 1,1 -6.2,0zM41.1,42.6h4.2a2,2 0 0,1 2,2v7.4l-2.5,3.6v5.6l1.3,3v1.6h-5.8v-1.6l1.3,-3v-5.6l-2.5,-3.6v-7.4a2,2 0 0,1 2,-2z" />
        <path android:fillColor="#FFD600" android:pathData="M50.9,38.5a3.1,3.1 0 1,1 6.2,0a3.1,3.1 0 1,1 -6.2,0zM51.9,42.6h4.2a2,2 0 0,1 2,2v7.4l-2.5,3.6v5.6l1.3,3v1.6h-5.8v-1.6l1.3,-3v-5.6l-2.5,-3.6v-7.4a2,2 0 0,1 2,-2z" />
        <path android:fillColor="#FFD600" android:pathData="M61.7,38.5a3.1,3.1 0 1,1 6.2,0a3.1,3.1 0 1,1 -6.2,0zM62.7,42.6h4.2a2,2 0 0,1 2,2v7.4l-2.5,3.6v5.6l1.3,3v1.6h-5.8v-1.6l1.3,-3v-5.6l-2.5,-3.6v-7.4a2,2 0 0,1 2,-2z" />
        <path android:fillColor="#FFD600" android:pathData="M72.5,38.5a3.1,3.1 0 1,1 6.2,0a3.1,3.1 0 1,1 -6.2,0zM73.5,42.6h4.2a2,2 0 0,1 2,2v7.4l-2.5,3.6v5.6l1.3,3v1.6h-5.8v-1.6l1.3,-3v-5.6l-2.5,-3.6v-7.4a2,2 0 0,1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M55.6,71.6a3.8,3.8 0 1,1 7.6,0a3.8,3.8 0 1,1 -7.6,0z" />
    </group>
</vector>
