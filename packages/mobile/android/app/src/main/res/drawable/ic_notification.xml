<!-- The mark, cropped close for the status bar. src/device/tray.ts names it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-9">
        <path
            android:pathData="M44,18H28a7,7 0 0 0 0,14h8a7,7 0 0 1 0,14H23.5"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M39.5,18a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z" />
        <path
            android:pathData="M14.5,46a4.5,4.5 0 1 0 9,0a4.5,4.5 0 1 0 -9,0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.5" />
    </group>
</vector>
