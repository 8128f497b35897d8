<resources>
    <string name="app_name">SalesDashboard</string>
</resources>
