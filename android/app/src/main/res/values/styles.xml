<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="BaseTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/hashmark_accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/hashmark_background</item>
        <item name="android:statusBarColor">@color/hashmark_background</item>
        <item name="android:windowBackground">@color/hashmark_background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />

    <!-- API 31 and later ignore windowBackground and draw the launcher icon on windowSplashScreenBackground. -->
    <style name="AppTheme.Splash">
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/hashmark_background</item>
    </style>
</resources>
