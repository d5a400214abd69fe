<resources>
    <color name="launcher_background">#1E45B5</color>
    <color name="splash_background">#002682</color>
    <color name="window_background">#F3F6FF</color>
    <color name="accent">#3557E8</color>
</resources>
