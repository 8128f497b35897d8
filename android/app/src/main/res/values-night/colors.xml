<resources>
    <color name="brand">#0F3A66</color>
</resources>
