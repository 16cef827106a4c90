<!-- The logo without its blue ground. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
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
</vector>
