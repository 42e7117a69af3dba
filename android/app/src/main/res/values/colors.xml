<resources>
    <color name="charcoal">#1A1A1A</color>
    <color name="accent">#005D8F</color>
    <color name="window_background">#F4F5F7</color>
</resources>
