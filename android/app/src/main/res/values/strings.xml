<resources>
    <string name="app_name">CallsignLookup</string>
</resources>
