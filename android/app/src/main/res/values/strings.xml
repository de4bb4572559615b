<resources>
    <string name="app_name">Callsign Lookup</string>
</resources>
