<resources>
    <!-- From Android 12 the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/cupola_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/cupola_mark</item>
    </style>
</resources>
