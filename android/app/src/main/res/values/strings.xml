<resources>
    <string name="app_name" translatable="false">Hashmark</string>
</resources>
