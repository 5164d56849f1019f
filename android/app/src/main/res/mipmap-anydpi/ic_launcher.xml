<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/cupola_background" />
    <foreground android:drawable="@drawable/cupola_mark" />
    <monochrome android:drawable="@drawable/cupola_mark" />
</adaptive-icon>
