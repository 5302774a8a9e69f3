<resources>
    <color name="page">#FDFCFB</color>
    <color name="primary">#5B2A4A</color>
    <color name="ic_launcher_background">#5B2A4A</color>
</resources>
