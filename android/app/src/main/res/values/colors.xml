<resources>
    <color name="accent">#0066DD</color>
    <color name="page_background">#F9F9FF</color>
</resources>
