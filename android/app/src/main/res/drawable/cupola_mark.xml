<!-- src/assets/icons/cupola.svg, scaled to fit the 66 dp safe circle of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2.1" android:scaleY="2.1" android:translateX="28.8" android:translateY="26">
        <path
            android:pathData="M2,17a10,10 0 0 1 20,0M12,7V3.5M2,20.5h20"
            android:strokeColor="@color/cupola_accent"
            android:strokeLineCap="round"
            android:strokeWidth="1.75" />
        <path
            android:pathData="M5.75,17a6.25,6.25 0 0 1 12.5,0"
            android:strokeAlpha="0.72"
            android:strokeColor="@color/cupola_accent"
            android:strokeLineCap="round"
            android:strokeWidth="1.75" />
        <path
            android:pathData="M9.5,17a2.5,2.5 0 0 1 5,0"
            android:strokeAlpha="0.48"
            android:strokeColor="@color/cupola_accent"
            android:strokeLineCap="round"
            android:strokeWidth="1.75" />
    </group>
</vector>
