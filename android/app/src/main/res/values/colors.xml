<resources>
    <color name="brand">#1976D2</color>
</resources>
