<resources>
    <dimen name="splash_icon_size">192dp</dimen>
</resources>
