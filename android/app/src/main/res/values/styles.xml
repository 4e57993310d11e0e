<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/control_accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/page_background</item>
        <!-- Applies until the navigator mounts. Each of its screens sets its own style. -->
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="darkContentBarsStyle">false</item>

        <item name="bootSplashBackground">@color/bootsplash_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
