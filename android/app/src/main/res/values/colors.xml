<resources>
    <color name="hashmark_background">#000000</color>
    <color name="hashmark_accent">#FF6B66</color>
</resources>
