<!-- A launcher shows the middle two thirds of each layer. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/mark" android:inset="20%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/mark" android:inset="20%" />
    </monochrome>
</adaptive-icon>
