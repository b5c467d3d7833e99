<resources>

    <style name="AppTheme" parent="BaseTheme">
        <!-- JavaScript handles the swipe. The system gesture would close the app from any screen. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
