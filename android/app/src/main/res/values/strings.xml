<resources>
    <string name="app_name">Rallyform</string>
</resources>
