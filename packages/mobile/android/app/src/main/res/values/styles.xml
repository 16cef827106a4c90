<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The text cursor, and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- Fields draw their own box. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- Some phones invert a light screen, which would spoil the QR code. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

</resources>
