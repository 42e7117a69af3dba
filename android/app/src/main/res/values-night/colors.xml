<resources>
    <color name="accent">#FFD600</color>
    <color name="window_background">@color/charcoal</color>
</resources>
