<resources>
    <color name="page">#0F0F12</color>
    <color name="primary">#E2B5D0</color>
</resources>
