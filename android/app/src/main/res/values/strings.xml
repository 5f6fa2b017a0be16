<resources>
    <string name="app_name">Awaybook</string>
</resources>
