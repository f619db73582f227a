<resources>
    <string name="app_name">Gateworth</string>
</resources>
