<resources>
    <string name="app_name">Sales Dashboard</string>
</resources>
