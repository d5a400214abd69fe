<resources>
    <color name="splash_background">#001653</color>
    <color name="window_background">#060C24</color>
    <color name="accent">#8099FF</color>
</resources>
