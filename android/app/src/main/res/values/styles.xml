<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorPrimary">@color/forest</item>
        <item name="colorAccent">@color/sage</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="android:colorBackgroundFloating">@color/card</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- AppCompat's own drawable can crash a React Native TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:navigationBarColor">@color/page</item>
    </style>
</resources>
