<resources>
    <!-- The mark spans 60/108 of its drawable, so this draws it at the 48 dp that Wear OS specifies. -->
    <dimen name="splash_icon_size">86dp</dimen>
</resources>
