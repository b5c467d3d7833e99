<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54.8,27.01A27,27 0 0 1 66.8,30.23 M68.19,31.03A27,27 0 0 1 76.97,39.81 M77.77,41.2A27,27 0 0 1 80.99,53.2 M80.99,54.8A27,27 0 0 1 77.77,66.8 M76.97,68.19A27,27 0 0 1 68.19,76.97 M66.8,77.77A27,27 0 0 1 54.8,80.99 M53.2,80.99A27,27 0 0 1 41.2,77.77 M39.81,76.97A27,27 0 0 1 31.03,68.19 M30.23,66.8A27,27 0 0 1 27.01,54.8"
        android:strokeColor="#FF2D22"
        android:strokeWidth="6" />
    <path
        android:pathData="M27.01,53.2A27,27 0 0 1 30.23,41.2 M31.03,39.81A27,27 0 0 1 39.81,31.03 M41.2,30.23A27,27 0 0 1 53.2,27.01"
        android:strokeColor="#2A2B31"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M44.6,43.8h4l-6.8,20.4h-4z M55.4,43.8h4l-6.8,20.4h-4z M66.2,43.8h4l-6.8,20.4h-4z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
