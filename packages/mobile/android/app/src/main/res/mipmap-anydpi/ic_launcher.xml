<!-- For Android 7, which has no adaptive icons. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="2dp" />
