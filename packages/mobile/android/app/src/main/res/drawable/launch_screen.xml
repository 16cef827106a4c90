<!-- From Android 12 the system draws the launch screen from the app's icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item
        android:width="112dp"
        android:height="112dp"
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
