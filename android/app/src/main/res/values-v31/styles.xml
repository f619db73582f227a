<resources>
    <!-- From Android 12 the system draws the launcher icon as the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
