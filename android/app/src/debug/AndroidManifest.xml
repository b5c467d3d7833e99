<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Required to load the bundle from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
