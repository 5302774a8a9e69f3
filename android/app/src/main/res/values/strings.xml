<resources>
    <string name="app_name">Jamraka</string>
</resources>
