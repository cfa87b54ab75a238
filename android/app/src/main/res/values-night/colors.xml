<resources>
    <color name="accent">#66AFFF</color>
    <color name="page_background">#14171F</color>
</resources>
