<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@array/android_wear_capabilities">

    <!-- Must equal PEER_CAPABILITY in the other flavor. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>hashmark_phone</item>
    </string-array>
</resources>
