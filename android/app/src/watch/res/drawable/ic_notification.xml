<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12.52,2.11A9.9,9.9 0 0 1 16.49,3.18 M17.39,3.7A9.9,9.9 0 0 1 20.3,6.61 M20.82,7.51A9.9,9.9 0 0 1 21.89,11.48 M21.89,12.52A9.9,9.9 0 0 1 20.82,16.49 M20.3,17.39A9.9,9.9 0 0 1 17.39,20.3 M16.49,20.82A9.9,9.9 0 0 1 12.52,21.89 M11.48,21.89A9.9,9.9 0 0 1 7.51,20.82 M6.61,20.3A9.9,9.9 0 0 1 3.7,17.39 M3.18,16.49A9.9,9.9 0 0 1 2.11,12.52"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.2" />
    <path
        android:pathData="M2.11,11.48A9.9,9.9 0 0 1 3.18,7.51 M3.7,6.61A9.9,9.9 0 0 1 6.61,3.7 M7.51,3.18A9.9,9.9 0 0 1 11.48,2.11"
        android:strokeAlpha="0.35"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M8.5,8.2h1.4l-2.4,7.6h-1.4z M12.5,8.2h1.4l-2.4,7.6h-1.4z M16.5,8.2h1.4l-2.4,7.6h-1.4z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="0.7" />
</vector>
