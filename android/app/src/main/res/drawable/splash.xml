<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/hashmark_background" />
    <item
        android:width="@dimen/splash_icon_size"
        android:height="@dimen/splash_icon_size"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
